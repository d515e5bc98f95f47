import {type Functions, httpsCallable} from 'firebase/functions';
import type {CloudFunctions} from '../../types/cloud';
import {throwCloudError} from './errors';

export function functionCalls(functions: Functions): CloudFunctions {
  async function call(
    name: keyof CloudFunctions,
    input: object,
  ): Promise<void> {
    await httpsCallable(functions, name)(input).catch(throwCloudError);
  }

  return {
    createHousehold: (householdId, profile) =>
      call('createHousehold', {householdId, profile}),
    deleteHousehold: householdId => call('deleteHousehold', {householdId}),
    createInvite: (householdId, code, epoch) =>
      call('createInvite', {householdId, code, epoch}),
    redeemInvite: (householdId, code, profile) =>
      call('redeemInvite', {householdId, code, profile}),
    removeMember: (householdId, uid) =>
      call('removeMember', {householdId, uid}),
    transferOwnership: (householdId, uid) =>
      call('transferOwnership', {householdId, uid}),
    rotateKey: (householdId, rotation) =>
      call('rotateKey', {householdId, ...rotation}),
  };
}
