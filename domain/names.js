export const DELETED_USER = 'Deleted user';

export const firstNameOf = (name) => name.trim().split(/\s+/)[0];
