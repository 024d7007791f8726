import { LONG_TEXT } from './support/accounts';
import {
  auditScreen,
  createEmptyListHandler,
  fillField,
  NETWORK_FAULT,
} from './support/auditScreen';

const EDITOR = { account: 'editor', path: '/editor' };
const INBOX = { account: 'support', path: '/inbox' };
const DRAFT = /^Grandmother/;
const TICKET = /^a\.guest/;
const waitForButton = name => phone => phone.findButton(name).first().waitFor();
const tapFirst = name => phone => phone.tapFirst(name);

auditScreen('editor', { ...EDITOR, steps: [NETWORK_FAULT] });
auditScreen('editor-empty', { ...EDITOR, steps: [['Archived', 'radio']] });
auditScreen('editor-plans', { ...EDITOR, steps: [['Plans', 'tab']] });
auditScreen('editor-recipe', {
  ...EDITOR,
  steps: [waitForButton(DRAFT), NETWORK_FAULT, tapFirst(DRAFT)],
});
auditScreen('editor-recipe-preview', {
  ...EDITOR,
  steps: [
    tapFirst(DRAFT),
    waitForButton('Publish'),
    NETWORK_FAULT,
    ['Preview', 'tab'],
  ],
});
auditScreen('editor-recipe-menu', {
  ...EDITOR,
  steps: [tapFirst(DRAFT), 'More actions'],
});
auditScreen('editor-recipe-new', {
  ...EDITOR,
  steps: ['New recipe', fillField('Title', 'Soup'), NETWORK_FAULT, 'Publish'],
});
auditScreen('editor-article', {
  ...EDITOR,
  steps: [['Articles', 'tab'], tapFirst(/^A store cupboard/)],
});
auditScreen('editor-plan', {
  ...EDITOR,
  steps: [['Plans', 'tab'], /^A lighter week/],
});
auditScreen('editor-plan-chooser', {
  ...EDITOR,
  steps: [['Plans', 'tab'], 'New themed plan', 'Add lunch, Monday'],
});
auditScreen('editor-ingredient', {
  ...EDITOR,
  steps: [
    ['Ingredients', 'tab'],
    fillField('Search by name', 'tahini'),
    tapFirst(/^Tahini/),
  ],
});

auditScreen('inbox', { ...INBOX, steps: [NETWORK_FAULT] });
auditScreen('inbox-empty', {
  ...INBOX,
  handleApiRoute: createEmptyListHandler('/tickets'),
  expectedText: 'No tickets here',
});
auditScreen('ticket', {
  ...INBOX,
  steps: [waitForButton(TICKET), NETWORK_FAULT, tapFirst(TICKET)],
});
auditScreen('ticket-reply', {
  ...INBOX,
  steps: [
    tapFirst(TICKET),
    fillField('Reply by e-mail', LONG_TEXT),
    NETWORK_FAULT,
    'Send reply',
  ],
});
