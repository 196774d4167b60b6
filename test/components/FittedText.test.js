import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet, Text } from 'react-native';
import { FittedText } from '../../src/components/common/FittedText';
import { measureText } from '../../src/diagram/text/measureText';

const BODY_FONT_SIZE = 16;

/** Lays `text` out in `width`, and returns its font size after the system's scaling. */
function getShownFontSize(text, { width, fontScale = 1, ...props }) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  render(<FittedText {...props}>{text}</FittedText>);
  fireEvent(screen.getByText(text), 'layout', {
    nativeEvent: { layout: { width } },
  });
  const { fontSize } = StyleSheet.flatten(screen.getByText(text).props.style);
  return fontSize * fontScale;
}

test.each([
  ['at spaces', 'Check the order and ship it'],
  ['after hyphens', 'Ad-hoc-Teilprozess'],
  ['between CJK characters', '注文を確認して出荷する'],
])('keeps the size of a text that can wrap %s', (_, text) => {
  expect(getShownFontSize(text, { width: 100 })).toBe(BODY_FONT_SIZE);
});

test.each([1, 2])('fits a long word at font scale %d', fontScale => {
  const word = 'Organisationseinheit';
  const fontSize = getShownFontSize(word, { width: 130, fontScale });
  expect(measureText(word, { font: 'regular', fontSize })).toBeLessThan(130);
});

test('fits all words of a single line', () => {
  const text = 'Order handling';
  const fontSize = getShownFontSize(text, { width: 95, numberOfLines: 1 });
  expect(measureText(text, { font: 'regular', fontSize })).toBeLessThan(95);
});

test('shows nested elements', () => {
  render(
    <FittedText>
      Check <Text>invoice</Text>
    </FittedText>,
  );
  expect(screen.getByText('Check invoice')).toBeVisible();
});

test('stays readable when a word cannot fit', () => {
  expect(getShownFontSize('Organisationseinheit', { width: 40 })).toBe(12);
});
