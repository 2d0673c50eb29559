import { View } from 'react-native';
import { useTheme } from '../../theme/useTheme';

export default function ColorSwatch({ hex, size }) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 4,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: hex,
      }}
    />
  );
}
