import { Switch, View } from 'react-native';
import { LIGHT_COLORS } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import ListRow from './ListRow';

/** The whole row is the switch, so the touch target is larger than the platform's control. */
export default function SwitchRow({ label, description, value, onChange }) {
  const { colors } = useTheme();
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      label={label}
      description={description}
      onPress={() => onChange(!value)}
    >
      <View aria-hidden style={{ pointerEvents: 'none' }}>
        <Switch
          value={value}
          trackColor={{ false: colors.mutedText, true: colors.primary }}
          thumbColor={LIGHT_COLORS.background}
          activeThumbColor={LIGHT_COLORS.background}
        />
      </View>
    </ListRow>
  );
}
