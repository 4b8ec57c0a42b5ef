import { randomUUID } from 'node:crypto'

import { createPlayer, createScore, createWorkoutData, dumpDatabase, EMPTY_SYNC_REQUEST, grantPro, setUpServer } from '@test/server/test-server'

const server = setUpServer()

describe('alias', () => {
  it.each([
    ['  Rope \t  Rookie ', 'Rope Rookie'],
    ['跳绳 🪢', '跳绳 🪢'],
    ['x\'); select 1; --', 'x\'); select 1; --'],
  ])('stores %j as %j', async (alias, expectedAlias) => {
    const player = await createPlayer(server, 'first')
    expect((await player.send('PATCH', '/account', { alias })).body.alias).toBe(expectedAlias)
  })

  it.each(['x', 'x'.repeat(25), 'me@skipline.test', 'nul\0byte', '...', 'ab\uD800'])('refuses %j', async (alias) => {
    const player = await createPlayer(server, 'first')
    expect(await player.send('PATCH', '/account', { alias })).toMatchObject({ status: 400, body: { field: 'alias' } })
  })

  it('ignores an isPro sent by the client', async () => {
    const player = await createPlayer(server, 'first')
    expect((await player.send('PATCH', '/account', { alias: 'first', isPro: true })).body.isPro).toBe(false)
  })
})

describe('account deletion', () => {
  async function createActivePlayers() {
    const players = [await createPlayer(server, 'leaver'), await createPlayer(server, 'stayer')]
    for (const [index, player] of players.entries()) {
      await grantPro(player)
      await player.send('POST', '/sync', { ...EMPTY_SYNC_REQUEST, workouts: [createWorkoutData()] })
      await player.send('PUT', '/leaderboards/membership')
      await player.send('POST', '/scores', createScore({ jumps: 200 - index }))
      await player.send('POST', '/duels', { id: randomUUID(), opponent: players[1 - index].gamePlayer })
    }
    return players
  }

  it('leaves no row that names the account', async () => {
    const [leaver] = await createActivePlayers()
    await leaver.send('DELETE', '/account')
    expect(await dumpDatabase(server)).not.toMatch(new RegExp(`${leaver.accountId}|leaver`))
  })

  it('moves the remaining players up the leaderboards', async () => {
    const [leaver, stayer] = await createActivePlayers()
    await leaver.send('DELETE', '/account')
    expect((await stayer.send('GET', '/leaderboards?period=daily')).body).toMatchObject({ playerCount: 1, ownEntry: { rank: 1 } })
  })

  it('keeps the records of other accounts', async () => {
    const [leaver, stayer] = await createActivePlayers()
    await leaver.send('DELETE', '/account')
    expect((await stayer.send('POST', '/sync', EMPTY_SYNC_REQUEST)).body.workouts).toHaveLength(1)
  })
})
