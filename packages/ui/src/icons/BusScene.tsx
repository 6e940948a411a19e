import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { sceneColors as paint } from '../theme/scene';

const SEATS = [0, 1, 2] as const;
const SEAT_WIDTH = 29;

/** A bus on its way from home to school, with a tick over each child. It fills any box. */
export function BusScene({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View aria-hidden style={style}>
      <Svg
        viewBox="0 0 320 130"
        preserveAspectRatio="xMidYMax meet"
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      >
        <Sky />
        <Land />
        <Home />
        <SchoolHouse />
        <SchoolBus />
      </Svg>
    </View>
  );
}

function Sky(): ReactElement {
  return (
    <Path
      d="M18 26h34M34 17h26M222 12h30"
      stroke={paint.cloud}
      strokeWidth={9}
      strokeLinecap="round"
    />
  );
}

/** Drawn far past the view box on both sides, so that it reaches the edges of a wide one. */
function Land(): ReactElement {
  return (
    <G>
      <Path d="M-700 80Q-300 30 -40 70T200 62T520 66T1020 70V130H-700Z" fill={paint.farHill} />
      <Path d="M-700 96Q-200 70 60 92T380 84T1020 96V130H-700Z" fill={paint.nearHill} />
      <Rect x={-700} y={108} width={1720} height={24} fill={paint.road} />
      <Path d="M-700 122H1020" stroke={paint.roof} strokeWidth={2} strokeDasharray="14 12" />
    </G>
  );
}

function Home(): ReactElement {
  return (
    <G transform="translate(14 68)">
      <Rect x={3} y={16} width={30} height={24} fill={paint.wall} />
      <Path
        d="M0 17L18 2L36 17Z"
        fill={paint.roof}
        stroke={paint.roof}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Rect x={13} y={25} width={10} height={15} rx={2} fill={paint.opening} />
      <Rect x={49} y={26} width={3} height={14} fill={paint.road} />
      <Circle cx={50.5} cy={21} r={9} fill={paint.tree} />
    </G>
  );
}

function SchoolHouse(): ReactElement {
  return (
    <G transform="translate(240 34)">
      <Rect y={42} width={68} height={32} fill={paint.wall} />
      <Rect x={-2} y={37} width={72} height={6} rx={2} fill={paint.roof} />
      <Rect x={21} y={26} width={26} height={48} fill={paint.glass} />
      <Path d="M34 14V0" stroke={paint.glass} strokeWidth={1.5} />
      <Path d="M35 0l11 4l-11 4Z" fill={paint.bus} />
      <Path
        d="M19 27L34 14L49 27Z"
        fill={paint.roof}
        stroke={paint.roof}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Circle cx={34} cy={39} r={5} fill={paint.opening} />
      <Path d="M6 50h9v11h-9ZM53 50h9v11h-9ZM28 74V60a6 6 0 0 1 12 0V74Z" fill={paint.opening} />
    </G>
  );
}

function SchoolBus(): ReactElement {
  return (
    <G transform="translate(84 50)">
      <Path
        d="M9 0H112a10 10 0 0 1 10 8l4 20l10 3a7 7 0 0 1 5 7V52a5 5 0 0 1 -5 5H5a5 5 0 0 1 -5 -5V9a9 9 0 0 1 9 -9Z"
        fill={paint.bus}
      />
      <Path d="M0 38H94M0 44H94" stroke={paint.busTrim} strokeWidth={2} />
      <Path
        d="M100 8h11a4 4 0 0 1 4 3l4 20H100a3 3 0 0 1 -3 -3V11a3 3 0 0 1 3 -3Z"
        fill={paint.glass}
      />
      <Rect x={135} y={37} width={6} height={7} rx={2} fill={paint.light} />
      {SEATS.map((seat) => (
        <Rider key={seat} seat={seat} />
      ))}
      {[28, 112].map((x) => (
        <Circle
          key={x}
          cx={x}
          cy={57}
          r={8}
          fill={paint.wall}
          stroke={paint.tyre}
          strokeWidth={7}
        />
      ))}
    </G>
  );
}

function Rider({ seat }: { seat: (typeof SEATS)[number] }): ReactElement {
  return (
    <G transform={`translate(${9 + seat * SEAT_WIDTH} 8)`}>
      <Rect width={24} height={23} rx={4} fill={paint.glass} />
      <Path d="M4 23a8 7 0 0 1 16 0Z" fill={paint.shirts[seat]} />
      <Circle cx={12} cy={10.5} r={5.5} fill={paint.skins[seat]} />
      <Path d="M6.3 10a5.7 5.7 0 0 1 11.4 0q-5 -1 -7 -3q-1 2 -4.4 3Z" fill={paint.road} />
      <Circle cx={12} cy={-23} r={10} fill={paint.light} />
      <Path
        d="M7.5 -23l3.2 3.4l6 -6.6"
        fill="none"
        stroke={paint.tick}
        strokeWidth={2.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}
