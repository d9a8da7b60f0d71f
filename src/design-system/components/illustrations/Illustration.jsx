import Svg, { G } from 'react-native-svg';

import { Bar, Dot, Emblem, Panel, Person, Shape, Sparkle, Stroke, TextLines } from './shapes';

const PLUS_GLYPH = 'M-6 0H6M0-6V6';
const CHART_BAR_HEIGHTS = [16, 28, 22, 38, 50];

function LeadsScene() {
  return (
    <>
      <Panel x={52} y={30} width={96} height={36} opacity={0.6} />
      <Panel x={36} y={42} width={128} height={42} />
      <Person x={58} y={63} tone="pink" />
      <TextLines x={78} y={55} width={68} />
      <Panel x={36} y={90} width={128} height={42} />
      <Person x={58} y={111} tone="info" />
      <TextLines x={78} y={103} width={52} />
      <Emblem x={160} y={122} glyph={PLUS_GLYPH} />
    </>
  );
}

function InboxScene() {
  return (
    <>
      <Panel x={32} y={36} width={110} height={44} rx={16} />
      <Person x={54} y={58} tone="pink" />
      <TextLines x={74} y={50} width={54} />
      <Shape
        d="M98 88h54a16 16 0 0 1 16 16v18a4 4 0 0 1-4 4H98a16 16 0 0 1-16-16v-6a16 16 0 0 1 16-16z"
        color="primary"
      />
      {[109, 125, 141].map((x) => (
        <Dot key={x} cx={x} cy={107} r={4} color="onPrimary" opacity={x / 141} />
      ))}
    </>
  );
}

function StoriesScene() {
  return (
    <>
      <Panel x={42} y={40} width={50} height={86} color="pinkTint" transform="rotate(-12 67 83)" />
      <Panel x={108} y={40} width={50} height={86} color="infoTint" transform="rotate(12 133 83)" />
      <Panel x={70} y={26} width={60} height={106} color="gradientStart" strokeWidth={0} />
      <Dot cx={110} cy={88} r={10} color="onPrimarySecondary" />
      <Shape
        d="M70 104l17-18 17 20 10-9 16 14v9a12 12 0 0 1-12 12H82a12 12 0 0 1-12-12z"
        color="gradientEnd"
      />
      <Bar x={82} y={46} width={36} color="onPrimary" />
      <Bar x={88} y={56} width={24} color="onPrimary" opacity={0.7} />
      <Emblem x={134} y={126} glyph={PLUS_GLYPH} />
    </>
  );
}

function OrdersScene() {
  return (
    <>
      <G transform="rotate(8 128 76)">
        <Panel x={96} y={32} width={62} height={88} rx={8} />
        <TextLines x={108} y={46} width={38} />
        <TextLines x={118} y={72} width={28} />
        <Bar x={124} y={100} width={22} height={7} color="success" />
      </G>
      <Stroke d="M66 70v-8a15 15 0 0 1 30 0v8" width={4} />
      <Shape
        d="M56 66h50a6 6 0 0 1 6 5.5l4 49.5a9 9 0 0 1-9 10H55a9 9 0 0 1-9-10l4-49.5a6 6 0 0 1 6-5.5z"
        color="primary"
      />
      <Stroke d="M68 96a13 13 0 0 0 26 0" color="onPrimary" width={3.5} />
    </>
  );
}

function ChartScene() {
  return (
    <>
      <Panel x={36} y={34} width={128} height={96} />
      {CHART_BAR_HEIGHTS.map((height, index) => (
        <Bar
          key={height}
          x={51 + index * 21}
          y={117 - height}
          width={14}
          height={height}
          opacity={0.3 + index * 0.175}
        />
      ))}
      <Stroke d="M54 86l24-14 20 6 22-16 24-12" color="warning" width={2} strokeDasharray="3 5" />
      <Dot cx={144} cy={50} r={4} color="warning" />
    </>
  );
}

function SearchScene() {
  return (
    <>
      <Panel x={38} y={34} width={112} height={84} />
      <Person x={60} y={58} tone="info" />
      <TextLines x={80} y={50} width={54} />
      <Person x={60} y={94} tone="pink" />
      <TextLines x={80} y={86} width={30} />
      <Stroke d="M146 116l17 17" width={8} />
      <Dot cx={130} cy={100} r={24} color="accent" />
      <Dot cx={130} cy={100} r={19} color="accentTint" />
      <Stroke d="M119 97a12 12 0 0 1 9-9" />
    </>
  );
}

function NotConnectedScene() {
  return (
    <>
      <Stroke d="M14 108c22 0 12-28 36-28M186 52c-22 0-12 28-36 28" width={4} />
      <Stroke d="M84 70h13M84 90h13" width={6} color="textTertiary" />
      <Shape d="M84 56v48H72a24 24 0 0 1 0-48z" color="primary" />
      <Bar x={80} y={52} width={8} height={56} color="gradientEnd" />
      <Panel x={114} y={54} width={40} height={52} rx={14} />
      <Bar x={123} y={67} width={14} height={6} color="textTertiary" />
      <Bar x={123} y={87} width={14} height={6} color="textTertiary" />
      <Stroke d="M102 42v-9M112 43l5-7M102 118v9M112 117l5 7" color="warning" />
    </>
  );
}

function ErrorScene() {
  return (
    <>
      <Panel x={40} y={34} width={120} height={90} />
      {['danger', 'warning', 'success'].map((color, index) => (
        <Dot key={color} cx={54 + index * 10} cy={47} r={3} color={color} />
      ))}
      <Stroke d="M54 102l16-18 12 10 12-14" />
      <Stroke d="M106 78l10 14 12-10 18 6" color="textTertiary" strokeDasharray="2 6" />
      <Emblem x={154} y={118} glyph="M0-7V1M0 7v.1" color="dangerFill" />
    </>
  );
}

function OfflineScene() {
  const cloudPath = 'M66 112a24 24 0 0 1-3-47.8 35 35 0 0 1 67-6.2 27 27 0 0 1 4 54z';

  return (
    <>
      <Shape d={cloudPath} color="surfaceRaised" />
      <Stroke d={cloudPath} color="borderStrong" width={1.25} />
      <Stroke d="M78 78a29 29 0 0 1 40 0M87 88a16 16 0 0 1 22 0" width={4} />
      <Dot cx={98} cy={97} r={3.5} color="accent" />
      <Emblem x={146} y={110} glyph="M-5-5 5 5M5-5-5 5" />
    </>
  );
}

const SCENES = {
  leads: LeadsScene,
  inbox: InboxScene,
  stories: StoriesScene,
  orders: OrdersScene,
  chart: ChartScene,
  search: SearchScene,
  notConnected: NotConnectedScene,
  error: ErrorScene,
  offline: OfflineScene,
};

export function Illustration({ name, width }) {
  const Scene = SCENES[name];

  return (
    <Svg aria-hidden width={width} height={width * 0.8} viewBox="0 0 200 160">
      <Dot cx={100} cy={80} r={72} color="accentTint" />
      <Sparkle x={172} y={26} />
      <Sparkle x={22} y={62} scale={0.7} color="pink" />
      <Dot cx={30} cy={132} r={3} color="warning" opacity={0.7} />
      <Dot cx={184} cy={88} r={2.5} color="info" opacity={0.7} />
      <Scene />
    </Svg>
  );
}
