/** The label and icon of each value of a lead's `source`. */
export const LEAD_SOURCES = {
  comment_keyword: { label: 'Keyword comment', icon: 'comment-text-outline' },
  dm: { label: 'DM', icon: 'message-outline' },
  story_reply: { label: 'Story reply', icon: 'circle-slice-8' },
  web_signup: { label: 'Website sign-up', icon: 'web' },
};
