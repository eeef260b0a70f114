import { Fragment } from 'react';

/** A phone's stack keeps a covered screen as it is. */
export const StackPage = Fragment;

export const PAGE_OPTIONS = {};
