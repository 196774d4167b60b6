import { foldText } from './foldText';

export const isQuestion = text => /[?？؟]\s*$/.test(text);

export const isSameText = (first, second) =>
  foldText(first) === foldText(second);
