import { range } from 'es-toolkit/math';
import { G, Rect, Svg } from 'react-native-svg';
import { useTheme } from '../../../contexts/ThemeContext';

const WIDTH = 390;
const HEIGHT = 140;
const WINDOW = { width: 14, height: 20, columnStep: 23, rowStep: 32, columnCount: 3, top: 16 };

const BUILDINGS = [
  { x: 16, width: 84, height: 92, opacity: 0.14, litWindowIndex: 2 },
  { x: 106, width: 92, height: 140, opacity: 0.28, litWindowIndex: 4 },
  { x: 204, width: 80, height: 76, opacity: 0.14, litWindowIndex: 0 },
  { x: 290, width: 86, height: 116, opacity: 0.28, litWindowIndex: 5 },
];

function Building({ x, width, height, opacity, litWindowIndex }) {
  const { colors } = useTheme();
  const windowCount = Math.ceil(height / WINDOW.rowStep) * WINDOW.columnCount;
  const firstWindowX = (width - WINDOW.width) / 2 - WINDOW.columnStep;

  return (
    <G transform={`translate(${x} ${HEIGHT - height})`}>
      <Rect width={width} height={2 * height} rx={6} fill={colors.skyline} opacity={opacity} />
      {range(windowCount).map((index) => (
        <Rect
          key={index}
          x={firstWindowX + (index % WINDOW.columnCount) * WINDOW.columnStep}
          y={WINDOW.top + Math.floor(index / WINDOW.columnCount) * WINDOW.rowStep}
          width={WINDOW.width}
          height={WINDOW.height}
          rx={3}
          fill={index === litWindowIndex ? colors.accent : colors.white}
          opacity={index === litWindowIndex ? 1 : 0.16}
        />
      ))}
    </G>
  );
}

export function Skyline() {
  return (
    <Svg
      aria-hidden
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      width="100%"
      height={HEIGHT}
      preserveAspectRatio="xMidYMax meet"
    >
      {BUILDINGS.map((building) => (
        <Building key={building.x} {...building} />
      ))}
    </Svg>
  );
}
