import { CODE_LENGTH } from '@tidecall/domain/contact';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { InputWell } from '@/components/input';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { CONTROL, RADIUS, SPACE, TYPE } from '@/constants/theme';
import { defineStyles } from '@/hooks/use-theme';

interface Props {
  code: string;
  invalid: boolean;
  onChange: (code: string) => void;
}

/** One real input lies unseen over the boxes, so that pasting and autofill work as in any field. */
export function CodeBoxes({ code, invalid, onChange }: Props): ReactNode {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const cursor = Math.min(code.length, CODE_LENGTH - 1);
  return (
    <View>
      <Row aria-hidden gap="xs">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <InputWell
            key={index}
            focused={focused && index === cursor}
            invalid={invalid}
            style={[styles.box, index === CODE_LENGTH / 2 && styles.secondHalf]}
          >
            <Text variant="heading" maxFontSizeMultiplier={1.3}>
              {code[index]}
            </Text>
          </InputWell>
        ))}
      </Row>
      <TextInput
        aria-label="Sign-in code"
        aria-invalid={invalid}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden
        value={code}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(-CODE_LENGTH))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  box: { flex: 1, height: CONTROL, justifyContent: 'center', borderRadius: RADIUS.chip },
  secondHalf: { marginLeft: SPACE.s },
  // iOS sends no touches to a view that is wholly transparent.
  input: {
    ...StyleSheet.absoluteFillObject,
    opacity: 0.02,
    color: palette.clear,
    fontSize: TYPE.large.fontSize,
  },
}));
