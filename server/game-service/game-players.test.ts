import { createStandInIdentity } from '@dev/server/stand-in-credentials'
import { createPlayer, setUpServer } from '@test/server/test-server'

const server = setUpServer()
let first, second

const listPlayerIds = async player => (await player.send('GET', '/account')).body.gamePlayers.map(({ playerId }) => playerId)
const findFriends = async (platform, playerIds) => (await first.send('POST', '/game-service/friends', { platform, playerIds })).body.friends

beforeEach(async () => {
  first = await createPlayer(server, 'first')
  second = await createPlayer(server, 'second')
})

it('links nothing when verification fails', async () => {
  const { status } = await first.send('PUT', '/game-service/player', { ...createStandInIdentity('T:second'), signature: 'AAAA' })
  expect([status, await listPlayerIds(first)]).toEqual([422, ['T:first']])
})

it('moves a verified player from its previous account', async () => {
  await first.send('PUT', '/game-service/player', createStandInIdentity('T:second'))
  expect([await listPlayerIds(first), await listPlayerIds(second)]).toEqual([['T:second'], []])
})

it('keeps one player per platform', async () => {
  await first.send('PUT', '/game-service/player', { platform: 'playGames', serverAuthCode: 'a_1' })
  expect(await listPlayerIds(first)).toEqual(['T:first', 'a_1'])
})

it('finds the other linked players, with their aliases only', async () => {
  expect(await findFriends('gameCenter', ['T:first', 'T:second', 'T:unknown'])).toEqual([{ platform: 'gameCenter', playerId: 'T:second', alias: 'second' }])
})

it('does not match a player id of the other platform', async () => {
  expect(await findFriends('playGames', ['T:second'])).toEqual([])
})

it('accepts an empty friend list', async () => {
  expect(await findFriends('gameCenter', [])).toEqual([])
})
