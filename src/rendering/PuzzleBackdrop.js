import { useId } from 'react';
import { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

const STOP_OFFSETS = [0, 0.3, 0.55, 0.8, 1];
const SHADOW = { color: '#10141e', opacities: [0.26, 0.23, 0.14, 0.04, 0] };
const GLOW = { color: '#c9d4ee', opacities: [0.24, 0.24, 0.21, 0.09, 0] };

/**
 * SVG elements behind a puzzle in a square of side `size`: a ground shadow at height `groundY`
 * or, in the dark theme, a glow that outlines the black body.
 */
export default function PuzzleBackdrop({ size, groundY, isDark }) {
  const gradientId = useId();
  const { color, opacities } = isDark ? GLOW : SHADOW;
  const shadowRadiusY = size * 0.075;
  const ellipse = isDark
    ? { cy: size / 2, rx: size / 2, ry: size / 2 }
    : { cy: Math.min(groundY, size - shadowRadiusY), rx: size * 0.37, ry: shadowRadiusY };

  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          {STOP_OFFSETS.map((offset, index) => (
            <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacities[index]} />
          ))}
        </RadialGradient>
      </Defs>
      <Ellipse cx={size / 2} {...ellipse} fill={`url(#${gradientId})`} />
    </>
  );
}
