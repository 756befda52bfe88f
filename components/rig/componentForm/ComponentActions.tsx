import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Trash } from '@/components/ui/icons';
import { Column, Row } from '@/components/ui/layout';
import type { ComponentForm, ComponentFormOptions } from '@/src/hooks/useComponentForm';

interface ComponentActionsProps extends Pick<ComponentFormOptions, 'onSave' | 'onSaveAndAdd' | 'onDelete'> {
  form: ComponentForm;
}

export function ComponentActions({ form, onSave, onSaveAndAdd, onDelete }: ComponentActionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap gap="sm">
      {onDelete && (
        <Button variant="destructive" icon={Trash} label={t('common.delete')} onPress={onDelete} />
      )}
      {onSaveAndAdd && (
        <Column style={styles.saveAndAdd}>
          <Button
            variant="secondary"
            label={t('componentForm.saveAndAdd')}
            onPress={form.handleSubmit(onSaveAndAdd)}
          />
        </Column>
      )}
      <Column style={styles.save}>
        <Button label={t('common.save')} onPress={form.handleSubmit(onSave)} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ save: { flexGrow: 1 }, saveAndAdd: { flexGrow: 1, flexShrink: 1 } });
