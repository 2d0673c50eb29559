import appConfig from '../../../app.json';
import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import SegmentedControl from '../../components/SegmentedControl';
import SliderRow from '../../components/SliderRow';
import SwitchRow from '../../components/SwitchRow';
import TopBar from '../../components/TopBar';
import COLOR_SCHEMES from '../../data/colorSchemes.json';
import { HOLD_MS_RANGE, MOVE_SECONDS_RANGE } from '../../store/documents/settings';
import { useAppStore } from '../../store/useAppStore';
import ColorSchemeRow from './ColorSchemeRow';
import DeleteDataRow from './DeleteDataRow';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export default function SettingsScreen({ navigation }) {
  const settings = useAppStore((store) => store.settings);
  const updateSettings = useAppStore((store) => store.updateSettings);

  function bindSetting(name) {
    return { value: settings[name], onChange: (value) => updateSettings({ [name]: value }) };
  }

  return (
    <Screen scrollable header={<TopBar title="Settings" />}>
      <Section title="Appearance">
        <SegmentedControl label="Theme" options={THEME_OPTIONS} {...bindSetting('theme')} />
        <SwitchRow
          label="Letters on stickers"
          description="Marks each colour with its initial"
          {...bindSetting('showLetters')}
        />
      </Section>
      <Section title="Face colours">
        {Object.keys(COLOR_SCHEMES).map((colorSchemeId) => (
          <ColorSchemeRow key={colorSchemeId} colorSchemeId={colorSchemeId} />
        ))}
      </Section>
      <Section title="Turning">
        <SliderRow
          label="Animation speed"
          valueText={`${settings.moveSeconds.toFixed(2)} s per move`}
          range={MOVE_SECONDS_RANGE}
          {...bindSetting('moveSeconds')}
        />
        <SwitchRow
          label="Haptics"
          description="A tick on each turn and when the timer is ready"
          {...bindSetting('useHaptics')}
        />
      </Section>
      <Section title="Timer">
        <SliderRow
          label="Hold time"
          valueText={`${(settings.holdMs / 1000).toFixed(2)} s`}
          range={HOLD_MS_RANGE}
          {...bindSetting('holdMs')}
        />
        <SwitchRow
          label="Inspection"
          description="15 seconds before each solve, with automatic penalties"
          {...bindSetting('useInspection')}
        />
      </Section>
      <Section title="Your data">
        <ListRow
          icon="swap-vertical"
          label="Backup and import"
          description="Keep a copy, or bring times from another timer"
          onPress={() => navigation.navigate('Backup')}
        />
        <DeleteDataRow />
      </Section>
      <Section title="About">
        <ListRow label="Version">
          <AppText color="mutedText">{appConfig.expo.version}</AppText>
        </ListRow>
        <AppText variant="secondary">
          Everything runs on your phone. There is no account, and nothing is uploaded.
        </AppText>
        <AppText variant="secondary">Quarterturn is not affiliated with any puzzle brand.</AppText>
      </Section>
    </Screen>
  );
}
