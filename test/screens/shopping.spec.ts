import { auditScreen, fillField, NETWORK_FAULT } from './support/auditScreen';

const SHOPPING = { account: 'member', path: '/shopping' };
const MANUAL_ITEM = [/^A tin of/, 'checkbox'];

auditScreen('shopping', { ...SHOPPING, steps: [NETWORK_FAULT] });
auditScreen('shopping-empty', { path: SHOPPING.path });
auditScreen('shopping-ticked-offline', {
  ...SHOPPING,
  steps: [
    phone => phone.findByRole('checkbox').first().waitFor(),
    phone => phone.setOffline(true),
    MANUAL_ITEM,
  ],
});
auditScreen('shopping-cleared', {
  ...SHOPPING,
  steps: [MANUAL_ITEM, 'Clear checked'],
});
auditScreen('shopping-typing', {
  ...SHOPPING,
  steps: [fillField('Add an item', '2 toma')],
});
auditScreen('shopping-item', { ...SHOPPING, steps: [/^Edit A tin of/] });
auditScreen('shopping-menu', { ...SHOPPING, steps: ['List menu'] });
auditScreen('aisle-order', {
  ...SHOPPING,
  steps: ['List menu', 'Order of aisles'],
});
