import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { Button, Icon, Screen, space, StepMarker, Text } from '@school-transport/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBack } from '../../hooks/use-back';
import type { RouteParams } from '../../navigation/stack';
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
  return (
    <Screen
      title={strings.entry.roles[role].name}
      back={useBack()}
      actions={
        <Button
          small
          variant="quiet"
          label={strings.entry.changeRole}
          onPress={() => navigation.popTo('Welcome')}
          style={styles.changeRole}
        />
      }
      footer={footer}
    >
      <View style={styles.heading}>
        <StepMarker step={step} label={label} />
        {school && step > 1 && (
          <View style={styles.school}>
            <Icon name="school" ink="brand" size={20} />
            <Text variant="label" ink="quiet" numberOfLines={2} style={styles.schoolName}>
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
  changeRole: { maxWidth: '36%' },
  heading: { gap: space.xs },
  school: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingLeft: space.xs },
  schoolName: { flex: 1 },
});
