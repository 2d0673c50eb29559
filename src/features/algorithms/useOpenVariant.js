import { useNavigation } from '@react-navigation/native';
import { useCrossColorCode } from '../../components/solving/useCrossColorCode';
import { createPlayerParams } from './variants';

/** Returns `openVariant(lastLayerCase, variantIndex)`, which plays that variant in 3D. */
export function useOpenVariant() {
  const navigation = useNavigation();
  const crossColorCode = useCrossColorCode();
  return (lastLayerCase, variantIndex) =>
    navigation.navigate('Player', createPlayerParams(lastLayerCase, variantIndex, crossColorCode));
}
