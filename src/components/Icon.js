import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from '../theme/useTheme';

/** A decorative icon. `color` is a colour role of the theme or a literal colour. */
export default function Icon({ name, size = 22, color = 'text' }) {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons name={name} size={size} color={colors[color] ?? color} aria-hidden />
  );
}
