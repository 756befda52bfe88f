import { useEffect, useMemo, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ComponentInput } from '@/src/data/schemas/component';
import {
  componentFormSchema,
  type ComponentFormValues,
  createComponentFormValues,
} from '@/src/utils/forms/componentForm';

import { useSchemaForm } from './useSchemaForm';

export type ComponentForm = UseFormReturn<ComponentFormValues, unknown, ComponentInput>;

export interface ComponentFormOptions {
  component: ComponentInput;
  isNew?: boolean;
  onSave: (component: ComponentInput) => void;
  onSaveAndAdd?: (component: ComponentInput) => void;
  onDelete?: () => void;
  onClose: () => void;
}

/** The form restarts whenever `component` changes, as after "Save and add another". */
export function useComponentForm(component: ComponentInput): ComponentForm {
  const { language } = useTranslation().i18n;
  const initialValues = useMemo(() => createComponentFormValues(component, language), [component, language]);
  const form = useSchemaForm(componentFormSchema, initialValues);
  const { reset } = form;
  const appliedValuesRef = useRef(initialValues);
  useEffect(() => {
    // A reset renders every field again, so the values that the form started with get none.
    if (appliedValuesRef.current !== initialValues) reset(initialValues, { keepFieldsRef: true });
    appliedValuesRef.current = initialValues;
  }, [reset, initialValues]);
  return form;
}
