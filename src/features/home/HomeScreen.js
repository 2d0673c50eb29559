import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppLogo from '../../components/AppLogo';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import { SPACING } from '../../theme/tokens';

const SCREEN_PADDING = 20;
const LOGO_HEIGHT_FRACTION = 0.155;

/** `tiles` holds one component per feature. */
export default function HomeScreen({ tiles }) {
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  return (
    <Screen scrollable contentStyle={styles.content}>
      <View style={styles.masthead}>
        <AppLogo size={Math.round(height * LOGO_HEIGHT_FRACTION)} />
        <AppText role="heading" variant="display">
          Quarterturn
        </AppText>
        <AppText color="mutedText">Solve it. Learn it. Time it.</AppText>
        <IconButton
          icon="cog-outline"
          label="Settings"
          style={styles.settingsButton}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      {tiles.map((Tile, index) => (
        <Tile key={index} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING },
  masthead: { alignItems: 'center', marginBottom: SPACING.smallGap },
  settingsButton: { position: 'absolute', top: 0, right: 0 },
});
