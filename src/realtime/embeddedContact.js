function mergeContact(row, { id, handle, name, email, avatarUrl }) {
  return {
    ...row,
    contact: { ...row.contact, id, handle, name, email, avatarUrl },
  };
}

/** The `embedded` entry of a live list whose rows have a `contact`. */
export const EMBEDDED_CONTACT = {
  event: 'contact.updated',
  getId: (row) => row.contact?.id,
  merge: mergeContact,
};
