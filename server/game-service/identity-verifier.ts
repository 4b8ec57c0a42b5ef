import { ApiError } from '@server/http/api-error'

import type { GameCenterIdentity, PlayGamesIdentity } from '@contracts/game-service'

/** Returns the proven player id. Throws `identity_invalid` for a bad proof; any other error means an outage. */
export type VerifyIdentity<Identity> = (identity: Identity) => Promise<string>

export interface IdentityVerifiers {
  gameCenter: VerifyIdentity<GameCenterIdentity>
  /** Absent when the operator has not configured Play Games. */
  playGames?: VerifyIdentity<PlayGamesIdentity>
}

export function createInvalidIdentityError(field: string, reason: string): ApiError {
  return new ApiError('identity_invalid', `${field} ${reason}`, { field })
}
