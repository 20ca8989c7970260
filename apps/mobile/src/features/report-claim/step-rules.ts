import { zodResolver } from '@hookform/resolvers/zod';
import { lossDateFault, lossTypes, reporterRoles } from '@insurance/domain/claim';
import { claimReportFields, reporterFields } from '@insurance/domain/claim-fields';
import { whereabouts } from '@insurance/domain/location';
import { fault } from '@insurance/domain/problems';
import type { Resolver } from 'react-hook-form';
import { z } from 'zod';
import type { Draft, Step } from './draft';

const { policyNumber, lossAt, description, injuries, vehicleText } = claimReportFields.shape;

const reporter = {
  ...reporterFields.shape,
  reporterRole: z.enum(reporterRoles, fault('required')),
};

const recentPast = lossAt.check((context) => {
  const code = lossDateFault(new Date(context.value));
  if (code) context.issues.push({ code: 'custom', message: code, input: context.value });
});

function rulesOf(step: Step, isGuest: boolean): z.ZodRawShape {
  switch (step) {
    case 'policy':
      return { policyNumber, ...(isGuest && reporter) };
    case 'when':
      return { lossAt: recentPast, where: whereabouts };
    case 'what':
      return {
        lossType: z.enum(lossTypes, fault('required')),
        vehicleText,
        description,
        injuries,
      };
    case 'review':
      return {};
  }
}

/** Checks only the answers of the step that the draft is on. */
export function checkStep(isGuest: boolean): Resolver<Draft> {
  return (draft, context, options) => {
    const rules = z.looseObject(rulesOf(draft.step, isGuest)) as unknown as z.ZodType<Draft, Draft>;
    return zodResolver(rules, undefined, { raw: true })(draft, context, options);
  };
}
