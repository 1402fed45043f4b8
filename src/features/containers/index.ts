export { ContainerCounts } from './ContainerCounts';
export { HeldContainers } from './HeldContainers';
