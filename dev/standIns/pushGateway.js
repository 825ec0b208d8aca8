export { inactivePushGateway as pushGateway } from '../../src/adapters/pushGateway';
