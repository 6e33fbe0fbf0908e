import { categoryById } from '../../../../domain/categories';

/** A newer server may know categories that this build does not. */
export const categoryOf = ({ categoryId }) =>
  categoryById(categoryId) ?? categoryById('other');
