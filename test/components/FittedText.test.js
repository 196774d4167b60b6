import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { FittedText } from '../../src/components/common/FittedText';
import { measureText } from '../../src/diagram/text/measureText';

const BODY_FONT_SIZE = 16;

/** Lays `text` out in `width`, and returns its font size after the system's scaling. */
function getShownFontSize(text, { width, fontScale = 1 }) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  render(<FittedText>{text}</FittedText>);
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

test('stays readable when a word cannot fit', () => {
  expect(getShownFontSize('Organisationseinheit', { width: 40 })).toBe(12);
});
