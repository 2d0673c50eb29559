import { useState } from 'react';
import { useAppStore } from '../../store/useAppStore';
import ThemeProvider from '../../theme/ThemeProvider';
import ResumePrompt from './ResumePrompt';
import ScanFlow from './ScanFlow';

export default function ScanScreen({ route }) {
  const scan = useAppStore((store) => store.scan);
  const saveScanFaces = useAppStore((store) => store.saveScanFaces);
  const [isScanning, setIsScanning] = useState(scan.faces.length === 0);

  function restartScan() {
    saveScanFaces([]);
    setIsScanning(true);
  }

  return (
    <ThemeProvider name="dark">
      {isScanning ? (
        <ScanFlow method={route.params?.method} />
      ) : (
        <ResumePrompt scan={scan} onResume={() => setIsScanning(true)} onRestart={restartScan} />
      )}
    </ThemeProvider>
  );
}
