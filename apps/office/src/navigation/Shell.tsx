import type { OfficeSchool } from '@school-transport/types';
import { sizes, space, themedStyles } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { DialogHost } from '../components/Dialog';
import { usePlace } from '../services/address';
import { useDesk } from '../services/school';
import { SECTION_NAMES, SECTIONS } from './sections';
import { Sidebar } from './Sidebar';

const CONTENT_WIDTH = 1160;

/** The sidebar and the section in view. In a narrow window the sidebar lies above the section. */
export function Shell({ schools }: { schools: OfficeSchool[] }): ReactElement {
  const styles = useStyles();
  const { school } = useDesk();
  const isWide = useWindowDimensions().width >= sizes.twoColumns;
  const { section } = usePlace();
  const current = SECTION_NAMES.find((name) => name === section) ?? 'start';
  const { Screen } = SECTIONS[current];
  const sidebar = <Sidebar schools={schools} current={current} isWide={isWide} />;
  return (
    <View style={styles.window}>
      {isWide && (
        <ScrollView style={styles.side} contentContainerStyle={styles.grow}>
          {sidebar}
        </ScrollView>
      )}
      <ScrollView key={`${school.code} ${current}`}>
        {!isWide && sidebar}
        <View role="main" style={styles.content}>
          <Screen />
        </View>
      </ScrollView>
      <DialogHost />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  window: { flex: 1, flexDirection: 'row', backgroundColor: colors.ground },
  side: { flexGrow: 0, flexShrink: 0, width: 208, borderEndWidth: 1, borderColor: colors.hairline },
  grow: { flexGrow: 1 },
  content: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center', padding: space.xl },
}));
