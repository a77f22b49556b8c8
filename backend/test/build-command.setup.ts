export { buildCommand as setup } from '../../scripts/build-command';
