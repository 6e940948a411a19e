import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import {
  Button,
  Icon,
  IconButton,
  Screen,
  space,
  StepMarker,
  Text,
  useLargeText,
} from '@school-transport/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBack } from '../../hooks/use-back';
import type { RouteParams } from '../../routes';
import { useSession, type Role } from '../../store/session.store';
import { strings } from '../../strings';

interface StepScreenProps {
  role: Role;
  step: number;
  label: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every step after Welcome: the role, the way back, the step and the chosen school. */
export function StepScreen({ role, step, label, footer, children }: StepScreenProps): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<RouteParams>>();
  const school = useSession((session) => session.school);
  const back = useBack();
  const largeText = useLargeText();
  const changeRole = {
    label: strings.entry.changeRole,
    onPress: () => navigation.popTo('Welcome'),
  };
  return (
    <Screen
      title={strings.entry.roles[role].name}
      back={back}
      actions={
        largeText ? (
          <IconButton icon="switch" ink="brand" {...changeRole} />
        ) : (
          <Button small variant="quiet" {...changeRole} />
        )
      }
      footer={footer}
    >
      <View style={styles.heading}>
        <StepMarker step={step} label={label} />
        {school && step > 1 && (
          <View style={styles.school}>
            <Icon name="school" ink="brand" size={20} />
            <Text variant="compact" ink="quiet" numberOfLines={2} style={styles.schoolName}>
              {school.name}
            </Text>
          </View>
        )}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs },
  school: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingStart: space.xs },
  schoolName: { flex: 1 },
});
