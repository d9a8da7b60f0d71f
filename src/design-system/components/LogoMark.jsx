import Svg, { Circle, G, Path } from 'react-native-svg';

import { lightColors } from '../tokens/colors';

const PANE_BORDER_COLOR = '#2E1065';
const LIGHT_COLOR = '#FCD34D';
const WINDOW_OUTLINE = 'M27 80V42a23 23 0 0 1 46 0v38z';
const PANES = [
  { path: 'M50 42H27a23 23 0 0 1 6.74-16.26z', color: '#C4B5FD' },
  { path: 'M50 42 33.74 25.74A23 23 0 0 1 50 19z', color: '#F5F0FF' },
  { path: 'M50 42V19a23 23 0 0 1 16.26 6.74z', color: '#F9A8D4' },
  { path: 'M50 42 66.26 25.74A23 23 0 0 1 73 42z', color: '#DDD6FE' },
  { path: 'M27 42h23L27 63z', color: '#F5F0FF' },
  { path: 'M73 42H50l23 21z', color: '#A78BFA' },
  { path: 'M50 42 27 63l23 17z', color: '#A78BFA' },
  { path: 'M50 42l23 21-23 17z', color: '#F5F0FF' },
  { path: 'M27 63v17h23z', color: '#F9A8D4' },
  { path: 'M73 63v17H50z', color: '#C4B5FD' },
];

/** A leaded window with a light in it, for a violet surface. */
export function LogoMark({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="15 14.5 70 70">
      <G stroke={PANE_BORDER_COLOR} strokeWidth="2.2" strokeLinejoin="round">
        {PANES.map((pane) => (
          <Path key={pane.path} d={pane.path} fill={pane.color} />
        ))}
        <Circle cx="50" cy="42" r="9.5" fill={LIGHT_COLOR} />
      </G>
      <Path
        d={WINDOW_OUTLINE}
        fill="none"
        stroke={lightColors.onPrimary}
        strokeWidth="3.6"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
