import type { ReactNode } from 'react';
import StepIndicator from '../../../components/StepIndicator';

const BOOKING_STEPS = ['department', 'service', 'slot'] as const;

interface BookingStepIndicatorProps {
  step: (typeof BOOKING_STEPS)[number];
}

export default function BookingStepIndicator({
  step,
}: BookingStepIndicatorProps): ReactNode {
  return (
    <StepIndicator
      stepIndex={BOOKING_STEPS.indexOf(step)}
      stepCount={BOOKING_STEPS.length}
    />
  );
}
