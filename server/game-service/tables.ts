import { pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core'

import { defineAccountReference } from '@server/accounts/tables'

import type { GamePlatform } from '@contracts/game-service'

export const gamePlayers = pgTable('game_players', {
  platform: text().$type<GamePlatform>().notNull(),
  playerId: text().notNull(),
  accountId: defineAccountReference().notNull(),
}, table => [primaryKey({ columns: [table.platform, table.playerId] }), uniqueIndex().on(table.accountId, table.platform)])
