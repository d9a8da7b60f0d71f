const UNSUPPORTED_ATTACHMENT = { label: 'Attachment', icon: 'paperclip' };

const ATTACHMENT_KINDS = {
  image: { label: 'Photo', icon: 'image-outline' },
  video: { label: 'Video', icon: 'play-circle-outline' },
  audio: { label: 'Voice message', icon: 'microphone-outline' },
  file: { label: 'File', icon: 'file-outline' },
  post: { label: 'Shared post', icon: 'instagram' },
  reel: { label: 'Shared reel', icon: 'movie-play-outline' },
  story: { label: 'Shared story', icon: 'circle-slice-8' },
};

export const STORY_CONTEXT_LABELS = {
  reply: 'Replied to your story',
  mention: 'Mentioned you in their story',
};

/** Returns `{label, icon}`, also for a kind that a newer server added. */
export function describeAttachmentKind(kind) {
  return ATTACHMENT_KINDS[kind] ?? UNSUPPORTED_ATTACHMENT;
}
