export { foods } from '../../../../app/functions/src/foods';
