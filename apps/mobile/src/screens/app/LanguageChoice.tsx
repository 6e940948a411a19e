import {
  CheckRow,
  Icon,
  ListRow,
  Notice,
  Sheet,
  sizes,
  space,
  Text,
  Touchable,
} from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LANGUAGES, type Language } from '../../languages/languages';
import { useLanguage } from '../../languages/shown-language';
import { chooseLanguage } from '../../store/language.store';
import { strings } from '../../strings';
import { dotted } from '../../strings/dotted';

const words = strings.common;

/** A driver who cannot read the screen finds the control by the name of their own language. */
const names = (): string => dotted(...LANGUAGES.map(({ name }) => name));

export function LanguageButton(): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={dotted(words.language, names())}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <Icon name="language" ink="brand" size={20} />
        <Text variant="tool" ink="brand" centered style={styles.names}>
          {names()}
        </Text>
      </Touchable>
      {open && <LanguageSheet onClose={() => setOpen(false)} />}
    </>
  );
}

export function LanguageRow({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <ListRow divided icon="language" title={words.language} subtitle={names()} onPress={onPress} />
  );
}

export function LanguageSheet({ onClose }: { onClose: () => void }): ReactElement {
  const shown = useLanguage();
  const [failed, setFailed] = useState(false);
  const choose = (language: Language) => (): void =>
    void chooseLanguage(language).then(onClose, () => setFailed(true));
  return (
    <Sheet title={words.language} onClose={onClose}>
      {failed && <Notice tone="warning" icon="offline" message={words.noConnection} />}
      <View role="radiogroup" aria-label={words.language} style={styles.choices}>
        {LANGUAGES.map((language) => (
          <CheckRow
            key={language.code}
            radio
            label={language.name}
            checked={language === shown}
            onChange={choose(language)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.target,
    // Its own height is the space around it.
    marginTop: -space.sm,
    marginBottom: -space.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  names: { flexShrink: 1 },
  choices: { gap: space.sm },
});
