const SYSTEM_STAGE_TONES = {
  dm_sent: 'accent',
  email_given: 'info',
  freebie_opened: 'pink',
  bought: 'success',
};

const CUSTOM_STAGE_TONE = 'warning';

export function getStageTone({ systemKey }) {
  return SYSTEM_STAGE_TONES[systemKey] ?? CUSTOM_STAGE_TONE;
}
