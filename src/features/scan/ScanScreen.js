import ThemeProvider from '../../theme/ThemeProvider';
import ScanFlow from './ScanFlow';

export default function ScanScreen({ route }) {
  return (
    <ThemeProvider name="dark">
      <ScanFlow method={route.params?.method} />
    </ThemeProvider>
  );
}
