export const SET_FILE_EXTENSION = 'washset';
export const SET_FILE_MIME_TYPE = 'application/vnd.washwright.set+json';

export const SET_FILE_FORMAT = 'washwright-set';
export const SET_FILE_SCHEMA_VERSION = 1;

export const MAX_SET_FILE_MEGABYTES = 2;
export const MAX_SET_FILE_BYTES = MAX_SET_FILE_MEGABYTES * 1024 * 1024;
