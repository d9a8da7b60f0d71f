const SYSTEM_STAGE_ICONS = {
  dm_sent: 'send-outline',
  email_given: 'email-outline',
  freebie_opened: 'gift-outline',
  bought: 'shopping-outline',
};

const CUSTOM_STAGE_ICON = 'flag-outline';

export function getStageIcon({ systemKey }) {
  return SYSTEM_STAGE_ICONS[systemKey] ?? CUSTOM_STAGE_ICON;
}
