import type { accountRoutes, authRoutes, blockRoutes, Routes } from '@qaris/contract';
import type { Handlers } from '../core/http/handlers';
import type { Services } from '../services';
import { block } from './block';
import { changePhone, requestPhoneCode } from './change-phone';
import { closeDeal } from './close-deal';
import { deleteAccount } from './delete-account';
import { deleteListing } from './delete-listing';
import { exportAccount } from './export-account';
import { signIn } from './sign-in';

export function flowHandlers(
  services: Services,
): Handlers<
  typeof accountRoutes &
    typeof authRoutes &
    typeof blockRoutes &
    Pick<Routes, 'closeListing' | 'deleteListing'>
> {
  return {
    requestCode: ({ body: { identity, language }, ip }) =>
      services.codes.send({ identity, purpose: 'sign-in' }, language, ip),
    verifyCode: ({ body, ip }) => signIn(services, body, ip),
    signOut: ({ viewer }) => services.sessions.close(viewer),
    requestPhoneCode: ({ viewer, body, ip }) => requestPhoneCode(services, viewer, body.phone, ip),
    changePhone: ({ viewer, body }) => changePhone(services, viewer, body.phone, body.code),
    exportAccount: ({ viewer }) => exportAccount(services, viewer.id),
    deleteAccount: ({ viewer }) => deleteAccount(services, viewer.id),
    listBlocks: ({ viewer, query }) => services.blocks.list(viewer.id, query),
    block: ({ viewer, userId }) => block(services, viewer.id, userId),
    unblock: ({ viewer, userId }) => services.blocks.remove(viewer.id, userId),
    closeListing: ({ viewer, id, body }) => closeDeal(services, viewer.id, id, body),
    deleteListing: ({ viewer, id }) => deleteListing(services, viewer.id, id),
  };
}
