import type { OfficeSchool } from '@school-transport/types';
import {
  Button,
  Icon,
  IconTile,
  radii,
  sizes,
  space,
  Text,
  themedStyles,
  Touchable,
} from '@school-transport/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Select } from '../components/controls';
import { goTo, type SectionName } from '../services/address';
import { signOut } from '../services/api';
import { useDesk } from '../services/school';
import { useSession } from '../store/session.store';
import { common } from '../strings/common';
import { entry } from '../strings/entry';
import { SECTION_NAMES, SECTIONS } from './sections';

interface SidebarProps {
  schools: OfficeSchool[];
  current: SectionName;
  isWide: boolean;
}

export function Sidebar({ schools, current, isWide }: SidebarProps): ReactElement {
  const styles = useStyles();
  const { school, role } = useDesk();
  return (
    <View role="navigation" style={styles.bar}>
      <View style={styles.brand}>
        <IconTile name="school" size={40} />
        <Text variant="heading" style={styles.shrink}>
          {schools.length > 1 ? entry.title : school.name}
        </Text>
      </View>
      {schools.length > 1 && (
        <Select
          label={common.school}
          value={school.code}
          options={schools.map(({ code, name }) => ({ value: code, label: name }))}
          onChange={({ target }) => {
            // Another school's child may have the id of the one that is open.
            goTo(current);
            useSession.setState({ school: target.value });
          }}
        />
      )}
      <View style={isWide ? styles.column : styles.wrapped}>
        {SECTION_NAMES.map((name) => {
          const ink = name === current ? 'brand' : 'quiet';
          return (
            <Touchable
              key={name}
              repeatable
              aria-current={name === current && 'page'}
              onPress={() => goTo(name)}
              style={[styles.item, name === current && styles.current]}
            >
              <Icon name={SECTIONS[name].icon} ink={ink} />
              <Text variant="strong" ink={ink}>
                {common.sections[name]}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Text variant="caption" ink="quiet">
        {role.email}
      </Text>
      <Button small variant="secondary" icon="exit" label={entry.signOut} onPress={signOut} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexGrow: 1, gap: space.md, padding: space.md, backgroundColor: colors.card },
  brand: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  shrink: { flex: 1, minWidth: 0 },
  column: { flexGrow: 1 },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
  item: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radii.control,
  },
  current: { backgroundColor: colors.tones.brand.fill },
}));
