import { type StaticScreenProps, useIsFocused } from '@react-navigation/native';
import { type ComponentType, type ReactElement, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { WIZARD_STEP_LABELS, WIZARD_STEPS, type WizardStep } from '@/constants/wizardSteps';
import { useDraftStatus } from '@/hooks/drafts/useDraftStatus';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { isEditDraft } from '@/lib/calls/callDraft';
import { joinDetails } from '@/lib/calls/formatting';

import { DispatchStep } from './steps/DispatchStep';
import { InterventionsStep } from './steps/InterventionsStep';
import { NotesStep } from './steps/NotesStep';
import { OutcomeStep } from './steps/OutcomeStep';
import { PatientStep } from './steps/PatientStep';
import { ReviewStep } from './steps/ReviewStep';
import { SceneStep } from './steps/SceneStep';
import { VitalsStep } from './steps/VitalsStep';
import { useScrollToError } from './useScrollToError';
import { useWizard, type WizardProps } from './useWizard';
import { WizardFooter } from './WizardFooter';
import { WizardProgress } from './WizardProgress';

/** draftId names a stored draft to resume, or a saved call to edit. */
type LogCallScreenProps = StaticScreenProps<{ draftId?: string } | undefined>;

const STEP_COMPONENTS: Record<WizardStep, ComponentType<WizardProps>> = {
  dispatch: DispatchStep,
  scene: SceneStep,
  patient: PatientStep,
  vitals: VitalsStep,
  interventions: InterventionsStep,
  outcome: OutcomeStep,
  notes: NotesStep,
  review: ReviewStep,
};

export function LogCallScreen({ route }: LogCallScreenProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const isFocused = useIsFocused();
  const isNarrowWindow = useIsNarrowWindow();
  const wizard = useWizard(route.params?.draftId, scrollRef);
  const draftStatus = useDraftStatus(wizard.isStored);
  const title = WIZARD_STEP_LABELS[wizard.draft.step];
  const position = `${wizard.stepIndex + 1} of ${WIZARD_STEPS.length}`;
  const Step = STEP_COMPONENTS[wizard.draft.step];
  useScrollToError(wizard, scrollRef);
  useAnnouncement(`${title}. Step ${position}`);
  useAndroidBack(isFocused && wizard.stepIndex > 0 && !isEditDraft(wizard.draft), wizard.openPreviousStep);

  return (
    <Screen
      title={title}
      subtitle={joinDetails([isNarrowWindow ? position : `Step ${position}`, draftStatus])}
      leading="close"
      tint="calls"
      scrollRef={scrollRef}
      subheader={<WizardProgress wizard={wizard} />}
      footer={<WizardFooter wizard={wizard} />}
    >
      <Step wizard={wizard} />
    </Screen>
  );
}
