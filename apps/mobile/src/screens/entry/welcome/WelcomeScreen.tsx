import type { School } from '@school-transport/types';
import { Notice, Screen, space, StepMarker, useLargeText } from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../../routes';
import { useFeedbackDraft } from '../../../store/feedback-draft.store';
import { chooseSchool, dismissNotice, useSession, type Role } from '../../../store/session.store';
import { useTripQueue } from '../../../store/trip-queue.store';
import { strings } from '../../../strings';
import { InstallOffer } from '../../app/InstallOffer';
import { LanguageButton } from '../../app/LanguageChoice';
import { useShortScreen } from '../../driver/use-short-screen';
import { SchoolSearch } from '../school/SchoolSearch';
import { stepAfterRole } from '../step-after-role';
import { ChosenSchool } from './ChosenSchool';
import { InternetNote } from './InternetNote';
import { RoleCards } from './RoleCards';
import { WelcomeHero } from './WelcomeHero';

const { steps, welcome } = strings.entry;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const school = useSession((session) => session.school);
  const notice = useSession((session) => session.notice);
  const unsent = useTripQueue((queue) => (notice === 'revoked' ? queue.unsent : 0));
  const hasDraft = useFeedbackDraft(({ draft }) => draft !== null);
  const [typed, setTyped] = useState('');
  const largeText = useLargeText();
  const short = useShortScreen();
  const searching = !school && typed !== '';
  // The picture is hidden when room is short, so that the role cards stay in view.
  const crowded = searching || (notice ? short || largeText || hasDraft : short && largeText);

  function choose(found: School): void {
    Keyboard.dismiss();
    setTyped('');
    chooseSchool(found);
  }

  function go(role: Role): void {
    Keyboard.dismiss();
    // A second finger on the other card must not stack both flows.
    if (!navigation.isFocused()) return;
    const step = stepAfterRole(role, school);
    if (step === 'SchoolPicker') navigation.navigate(step, { typed });
    else navigation.navigate(step);
  }

  return (
    <Screen>
      <View style={styles.page}>
        {!searching && <LanguageButton />}
        {notice && (
          <Notice
            tone={notice === 'revoked' ? 'danger' : 'info'}
            {...welcome.notices[notice]}
            {...(unsent > 0 && { message: strings.alerts.revokedWith(unsent) })}
            dismiss={{ label: strings.common.dismiss, onPress: dismissNotice }}
          />
        )}
        {notice && hasDraft && <Notice icon="feedback" message={strings.feedback.kept} />}
        {!crowded && <WelcomeHero brief={largeText || notice !== null} />}
        <View style={styles.step}>
          <StepMarker step={1} label={steps.school} done={school !== null} />
          {school ? (
            <ChosenSchool school={school} onChange={() => chooseSchool(null)} />
          ) : (
            <SchoolSearch compact typed={typed} onType={setTyped} onChoose={choose} />
          )}
        </View>
        <View style={styles.step}>
          <StepMarker step={2} label={steps.role} />
          <RoleCards onChoose={go} />
        </View>
        <View>
          <InternetNote />
          <InstallOffer />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: space.lg, paddingTop: space.sm },
  step: { gap: space.sm },
});
