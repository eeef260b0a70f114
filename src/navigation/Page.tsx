import { Fragment } from 'react';

/** A phone's stack keeps a covered screen as it is. */
export const Page = Fragment;

export const STACK_OPTIONS = {};
