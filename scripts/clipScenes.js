// The simulator's sixteen camera views, drawn as 640x360 SVG, each with a
// figure that crosses it.
const rect = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
const shape = (points, fill) => `<polygon points="${points}" fill="${fill}"/>`;
const disc = (x, y, radius, fill) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
const line = (points, stroke, width = 3) =>
  `<polyline points="${points}" fill="none" stroke="${stroke}" stroke-width="${width}"/>`;
const repeat = (count, draw) =>
  Array.from({length: count}, (_, index) => draw(index)).join('');
const place = (x, y, scale, drawing) =>
  `<g transform="translate(${x} ${y}) scale(${scale})">${drawing}</g>`;
const svg = (width, height, drawing) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${drawing}</svg>`;

const SHADE = '#00000030';
const GLASS = '#a9c9d8';
const DARK = '#22262b';

const person = coat =>
  disc(30, 14, 12, '#d9a984') +
  shape('18,72 32,72 18,120 6,118', DARK) +
  shape('28,72 42,72 54,118 42,120', DARK) +
  rect(14, 28, 32, 50, coat, 10);
const wheels = (y, ...xs) =>
  xs.map(x => disc(x, y, 15, DARK) + disc(x, y, 6, '#aab')).join('');
const car = paint =>
  shape('30,72 52,42 116,42 142,72', paint) +
  shape('44,70 58,48 112,48 130,70', GLASS) +
  rect(0, 70, 176, 34, paint, 10) +
  wheels(104, 38, 138);
const van = paint =>
  rect(0, 20, 128, 84, paint, 4) +
  shape('128,44 160,44 178,76 178,104 128,104', '#d8dbde') +
  shape('134,50 156,50 170,76 134,76', GLASS) +
  wheels(104, 34, 146);

const outdoors = (sky, ground) =>
  rect(0, 0, 640, 360, sky) + rect(0, 170, 640, 190, ground);
const room = (wall, floor) =>
  rect(0, 0, 640, 360, wall) +
  shape('0,0 120,0 120,170 0,280', SHADE) +
  shape('640,0 520,0 520,170 640,280', SHADE) +
  shape('120,170 520,170 640,280 640,360 0,360 0,280', floor) +
  repeat(7, i => line(`${140 + i * 60},170 ${i * 160 - 160},360`, SHADE, 1));
const building = (x, width, wall, glass = GLASS) =>
  rect(x, 30, width, 150, wall) +
  rect(x - 6, 24, width + 12, 10, DARK) +
  repeat(Math.floor(width / 70), i => rect(x + 16 + i * 70, 52, 40, 34, glass));
const door = (x, fill) =>
  rect(x, 84, 64, 96, DARK) + rect(x + 4, 88, 56, 92, fill);
const shutter = x =>
  rect(x, 94, 120, 86, '#b8bec4') +
  repeat(6, i => rect(x, 104 + i * 13, 120, 2, SHADE));
const tree = (x, leaves = '#3f6b3a') =>
  rect(x - 6, 120, 12, 70, '#4d3a2a') + disc(x, 96, 46, leaves);
const fence = fill =>
  repeat(32, i => rect(i * 20 + 4, 124, 6, 68, fill)) +
  rect(0, 136, 640, 5, fill);
const bays = paint =>
  repeat(6, i => line(`${20 + i * 120},186 ${i * 144 - 40},250`, paint));
const lane = repeat(5, i => rect(10 + i * 140, 250, 80, 6, '#e6e2d0'));
const shelf = (x, frame, ...goods) =>
  rect(x, 50, 116, 136, frame) +
  repeat(9, i =>
    rect(
      x + 7 + (i % 3) * 36,
      58 + Math.floor(i / 3) * 43,
      30,
      32,
      goods[i % goods.length],
    ),
  );
const shelves = (...colours) =>
  repeat(3, i => shelf(134 + i * 128, ...colours));
const desk = (x, width, wood) =>
  rect(x + width / 2 - 24, 118, 48, 34, DARK, 3) +
  rect(x, 154, width, 58, wood) +
  rect(x - 6, 150, width + 12, 10, '#ece7dc');
const panes = repeat(3, i => rect(150 + i * 120, 40, 100, 70, GLASS));
const parked = (...paints) =>
  paints.map((paint, i) => place(34 + i * 160, 150, 0.62, car(paint))).join('');
const lamp = x =>
  shape(`${x},50 ${x - 110},300 ${x + 110},300`, '#ffe9a030') +
  rect(x - 3, 50, 6, 150, DARK) +
  disc(x, 50, 10, '#ffe9a0');

// In the order of the simulator's default channel names.
// prettier-ignore
const SCENES = [
  [outdoors('#9fc0d8', '#9a968c') + building(90, 460, '#a5573f') + door(288, GLASS) + tree(44) + tree(600), person('#27548f')],
  [outdoors('#b4c8d6', '#55595e') + tree(80) + tree(330) + tree(560) + bays('#eee') + parked('#dde', '#2d5c94', '#888', '#2f6b4f'), car('#bf3a30')],
  [room('#d8ccb4', '#8d6e4e') + panes + desk(210, 220, '#5a3f2b'), person('#8f2f45')],
  [outdoors('#c8ccd0', '#77746c') + building(20, 600, '#3f6384') + shutter(70) + shutter(260) + shutter(450) + bays('#e0b92f'), van('#e8e4da')],
  [room('#8b9299', '#62686b') + shelves('#b85f1e', '#c9a56d', '#a88350'), person('#e5c21f')],
  [room('#e4e6dc', '#b7c2b4') + shelves('#f6f6f2', '#c94a3d', '#e3b23c', '#4c9a5b', '#3d76b8'), person('#5b3b86')],
  [room('#3f7f7a', '#cfc6b4') + panes + desk(130, 150, '#33393f') + desk(360, 150, '#33393f'), person('#d9662b')],
  [outdoors('#121a2c', '#272b33') + building(330, 290, '#343945', '#e9c76a') + door(520, '#4b3a35') + lamp(190), person('#8b929c')],
  [outdoors('#e8c49a', '#6b665e') + tree(120, '#55642f') + tree(520, '#55642f') + fence(DARK) + lane, van('#d9a620')],
  [room('#c5d0dc', '#46566e') + panes + repeat(3, i => desk(124 + i * 140, 112, '#b79b72')), person('#f0f0f0')],
  [room('#c9b56a', '#7d4a3c') + repeat(3, i => door(160 + i * 128, '#6b4a2f')), person('#2c6e5a')],
  [outdoors('#a6d0ea', '#5f9147') + fence('#e8e4d8') + tree(90) + tree(240, '#2f5a34') + tree(540) + rect(0, 290, 640, 50, '#c2b394'), person('#c2413a')],
  [room('#2b3440', '#414b57') + shelves('#12161b', '#1f2a36', '#27405a', '#1f2a36', '#2c6b4d'), person('#6fa3d0')],
  [room('#777', '#4a4a4a') + bays('#ddd') + parked('#bbb', '#333', '#999') + rect(500, 0, 40, 230, '#aaa'), car('#e4e4e4')],
  [room('#b5644f', '#ddd2bd') + panes + desk(140, 360, '#9aa3a8'), person('#fafafa')],
  [outdoors('#6c6796', '#45464f') + building(10, 210, '#8a6f62', '#f0d58a') + building(250, 150, '#56707c') + building(430, 210, '#94845c', '#f0d58a') + lane, car('#3f8fc4')],
];

export const SCENE_COUNT = SCENES.length;

/** `{view, figure}` as SVG text, for a scene counted from 0. */
export const drawScene = (index, label) => {
  const [view, figure] = SCENES[index];
  const caption =
    rect(456, 14, 170, 54, '#000000a0', 4) +
    `<text x="541" y="56" text-anchor="middle" font-family="DejaVu Sans Mono, monospace" font-weight="bold" font-size="42" fill="#fff">${label}</text>`;
  return {view: svg(640, 360, view + caption), figure: svg(180, 120, figure)};
};
