import type { TextInputProps } from 'react-native';

/** Keeps the keyboard from correcting a name, or filling in the administrator's own. */
export const NAME_INPUT_PROPS: TextInputProps = {
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false,
};
