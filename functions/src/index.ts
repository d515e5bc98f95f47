export {createHousehold, deleteHousehold} from './households';
export {createInvite, redeemInvite} from './invites';
export {removeMember, transferOwnership} from './members';
export {rotateKey} from './rotation';
