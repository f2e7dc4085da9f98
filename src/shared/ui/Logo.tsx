import type {ReactElement} from 'react';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {useColors} from '../theme/useTheme';

export function Logo({size}: {size: number}): ReactElement {
  const {accent, onAccent} = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={18} fill={accent} />
      <Path
        d="M21 46V18h14a8.5 8.5 0 0 1 0 17h-5l12 11"
        fill="none"
        stroke={onAccent}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={21} cy={46} r={5.5} fill={onAccent} />
      <Circle cx={43} cy={46} r={5} fill={accent} stroke={onAccent} strokeWidth={4} />
    </Svg>
  );
}
