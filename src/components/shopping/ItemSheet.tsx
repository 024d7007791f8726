import { useTranslation } from 'react-i18next';
import { AISLES } from '@domain/ingredients/aisles';
import { UNITS } from '@domain/ingredients/units';
import type { ShoppingItem } from '@domain/shopping/types';
import { manualItemSchema } from '@domain/sync/schemas';
import { FormField, PickerField } from '@/components/forms';
import { ActionBar } from '@/components/layout';
import { SheetBody, SheetHeader, TallSheet } from '@/components/sheets';
import { Button } from '@/components/ui';
import { useListActions } from '@/hooks/useListActions';
import { useFieldBinding, useSchemaForm } from '@/hooks/useSchemaForm';
import { formatUnit } from '@/i18n/formatAmount';

interface ItemSheetProps {
  item: ShoppingItem;
  onClose: () => void;
}

function ItemForm({ item, onClose }: ItemSheetProps) {
  const { t } = useTranslation();
  const { updateItem, removeItems } = useListActions();
  const { name, unit, aisle } = item;
  const { control, handleSubmit } = useSchemaForm(manualItemSchema, {
    name,
    unit,
    aisle,
    quantity: String(item.quantity ?? ''),
  });

  const saveItem = handleSubmit(values => {
    updateItem({ ...item, ...values });
    onClose();
  });

  function removeItem() {
    removeItems([item]);
    onClose();
  }

  return (
    <>
      <SheetBody>
        <FormField control={control} name="name" label={t('common.name')} />
        <FormField
          control={control}
          name="quantity"
          label={t('shopping.amount')}
          inputMode="decimal"
        />
        <PickerField
          label={t('shopping.unit')}
          options={UNITS}
          getLabel={option => formatUnit(option) || t('shopping.noUnit')}
          {...useFieldBinding(control, 'unit')}
        />
        <PickerField
          label={t('shopping.aisle')}
          options={AISLES}
          getLabel={option => t(`aisles.${option}`)}
          {...useFieldBinding(control, 'aisle')}
        />
      </SheetBody>
      <ActionBar>
        <Button
          variant="plainDanger"
          label={t('common.remove')}
          onPress={removeItem}
        />
        <Button label={t('common.save')} onPress={saveItem} />
      </ActionBar>
    </>
  );
}

export function ItemSheet(props: ItemSheetProps) {
  const { t } = useTranslation();
  const title = t('shopping.editItem');
  return (
    <TallSheet title={title} onClose={props.onClose}>
      <SheetHeader title={title} onClose={props.onClose} />
      <ItemForm {...props} />
    </TallSheet>
  );
}
