import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Path, Text, TSpan } from 'react-native-svg';
import { Primitives } from '../../../src/components/canvas/Primitives';
import { drawPath } from '../../../src/diagram/shapes/primitives';

function renderText(fields) {
  const primitive = {
    kind: 'text',
    text: 'Check order',
    x: 60,
    y: 20,
    font: 'regular',
    fontSize: 13,
    anchor: 'middle',
    fill: 'text',
    ...fields,
  };
  render(<Primitives primitives={[primitive]} />);
  return screen.UNSAFE_getByType(Text).props;
}

afterEach(() => {
  Platform.OS = 'ios';
});

test.each([
  ['semiBold', { fontWeight: '600', fontStyle: undefined }],
  ['bold', { fontWeight: '700', fontStyle: undefined }],
  ['italic', { fontWeight: '600', fontStyle: 'italic' }],
])('gives iOS the weight and style of the %s font', (font, expected) => {
  expect(renderText({ font })).toMatchObject(expected);
});

test.each([
  ['فحص الطلب', 'middle', 0.5],
  ['आदेश जाँचें', 'start', 0],
  ['ตรวจคำสั่งซื้อ', 'end', 1],
])(
  'has Android shape "%s" in a paragraph whose %s is at x',
  (text, anchor, widthRatio) => {
    Platform.OS = 'android';

    const { x } = renderText({ text, anchor, x: 60 });

    const { inlineSize } = screen.UNSAFE_getByType(TSpan).props;
    expect(x + inlineSize * widthRatio).toBe(60);
  },
);

test('gives Android no paragraph for Latin text', () => {
  Platform.OS = 'android';

  renderText({ text: 'Prüfen' });

  expect(screen.UNSAFE_getByType(TSpan).props.inlineSize).toBeUndefined();
});

test.each([{ dash: [4, 2] }, { transform: 'translate(4 2)' }])(
  'mounts a new path when %j is removed',
  style => {
    render(<Primitives primitives={[drawPath('M0 0H9', style)]} />);
    const previousPath = screen.UNSAFE_getByType(Path).instance;

    screen.rerender(<Primitives primitives={[drawPath('M0 0H9', {})]} />);

    expect(screen.UNSAFE_getByType(Path).instance === previousPath).toBe(false);
  },
);
