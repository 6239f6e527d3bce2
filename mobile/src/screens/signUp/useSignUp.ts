import { zodResolver } from '@hookform/resolvers/zod';
import {
  familiesApi,
  issueCodes,
  ownSignUpInput,
  signUpFaults,
  typablePasswordField,
} from '@hoopbell/domain';
import { useEffect, useRef, useState } from 'react';
import { type Path, useForm, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';
import { useRuntime } from '../../api/runtime';
import { useWrite } from '../../api/useWrite';
import { useErrorsInView } from '../../hooks/useErrorsInView';
import { useToday } from '../../hooks/useNow';
import { blankChild } from '../families/ChildFields';

import type { Invited } from './routes';

type Values = z.input<typeof ownSignUpInput>;
export type StepForm = UseFormReturn<Values>;

/** Each step is named for the part of the request that it fills. */
export const STEPS = ['parent', 'children', 'branchId'] as const;
export type Step = (typeof STEPS)[number];

const blank = {
  parent: {
    name: '',
    phone: '',
    birthDate: '',
    email: '',
    password: '',
    termsConsent: false,
    guardianConsent: false,
  },
  children: [blankChild],
};

const formRules = ownSignUpInput.extend({
  parent: ownSignUpInput.shape.parent.extend({
    password: typablePasswordField,
  }),
});

/** Someone who only views, or joins the staff, is no child's legal guardian. */
const withoutGuardianConsent = formRules.extend({
  parent: formRules.shape.parent.omit({ guardianConsent: true }),
});

const stepOf = (path: string) => STEPS.find(step => path.startsWith(step));

/** A form for each step, so that submitting one puts no errors on those still to come. */
function useStepForm(step: Step, rules: z.ZodObject = formRules): StepForm {
  const mask: Partial<Record<Step, true>> = { [step]: true };
  const part: z.ZodType = rules.pick(mask);
  return useForm<Values>({
    defaultValues: blank,
    mode: 'onTouched',
    resolver: zodResolver(part as z.ZodType<unknown, Values>, issueCodes, {
      raw: true,
    }),
  });
}

/** With an invitation, the first step is also the last. */
export function useSignUp(invited?: Invited) {
  const { session, ports } = useRuntime();
  const today = useToday();
  const forms = {
    parent: useStepForm(
      'parent',
      invited?.asGuardian === false ? withoutGuardianConsent : formRules,
    ),
    children: useStepForm('children'),
    branchId: useStepForm('branchId'),
  };
  const [place, setPlace] = useState<{ step: Step; focus?: string }>({
    step: 'parent',
  });
  const { step } = place;
  const form = forms[step];
  const [previous, following] = [-1, 1].map(
    by => STEPS[STEPS.indexOf(step) + by],
  );

  const { setFocus } = form;
  useEffect(() => {
    if (place.focus) setFocus(place.focus as Path<Values>);
  }, [place, setFocus]);
  useErrorsInView(form.formState.submitCount, place);

  /** Marks refused fields and returns to the first of them. Tells whether there was one. */
  function showFaults(fields: Record<string, string>) {
    const faults = Object.entries(fields).flatMap(([path, message]) => {
      const at = stepOf(path);
      if (!at) return [];
      forms[at].setError(path as Path<Values>, { message });
      return { step: at, focus: path };
    });
    if (faults[0]) setPlace(faults[0]);
    return faults.length > 0;
  }

  const write = useWrite(familiesApi.signUp, {
    onSuccess: answer => session.begin(answer, answer.parent.phone),
    onError: ({ fields }) => showFaults(fields),
  });

  const phoneProof = useRef<string>(undefined);
  const requestUpTo = (last: Step) => ({
    parent: forms.parent.getValues('parent'),
    children: last === 'parent' ? [] : forms.children.getValues('children'),
    branchId: forms.branchId.getValues('branchId'),
    deviceName: ports.deviceName,
    invitation: invited?.code,
    phoneProof: phoneProof.current,
  });

  function advance() {
    const request = requestUpTo(step);
    if (showFaults(signUpFaults(request, today))) return;
    if (invited || !following) return write.run(request);
    write.reset();
    setPlace({ step: following });
  }

  return {
    step,
    form,
    started: forms.parent.formState.isDirty,
    next: () => form.handleSubmit(advance)(),
    back: previous && (() => setPlace({ step: previous })),
    pending: write.pending,
    /** The number has an account already. */
    registered: write.error?.code === 'phone_taken',
    /** Sends the refused form again, now that its number is free. */
    numberClaimed(proof: string) {
      phoneProof.current = proof;
      forms.parent.clearErrors('parent.phone');
      write.run(requestUpTo(invited ? 'parent' : 'branchId'));
    },
    /** The failure, unless a field shows it. */
    error: Object.keys(write.error?.fields ?? {}).some(stepOf)
      ? null
      : write.error,
  };
}
