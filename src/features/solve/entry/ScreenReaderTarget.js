import { StyleSheet, View } from 'react-native';

const ACTIVATE_ACTIONS = [{ name: 'activate' }];

/** A button for screen readers over part of a drawing. Touches belong to the drawing's own view. */
export default function ScreenReaderTarget({
  center: [x, y],
  size,
  style,
  onActivate,
  ...viewProps
}) {
  return (
    <View
      accessible
      role="button"
      accessibilityActions={ACTIVATE_ACTIONS}
      onAccessibilityAction={onActivate}
      onAccessibilityTap={onActivate}
      style={[
        styles.target,
        { left: x - size / 2, top: y - size / 2, width: size, height: size },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({ target: { position: 'absolute' } });
