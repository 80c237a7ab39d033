package syncevents_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkfold/server/api"
	"inkfold/server/internal/syncevents"
	"inkfold/server/internal/testserver"
)

func subscribeClient(t *testing.T, server *testserver.Server, client *testserver.Client) *syncevents.Subscription {
	t.Helper()
	subscription, err := server.Hub.Subscribe(t.Context(), client.UserID, client.SessionID)
	require.NoError(t, err)
	t.Cleanup(func() { server.Hub.Unsubscribe(subscription) })
	return subscription
}

func TestSubscriberThatNeverReadsBlocksNobody(t *testing.T) {
	t.Parallel()
	const eventCount = int64(20_000)
	server := testserver.Start(t)
	client := server.RegisterUser()
	slowSubscription := subscribeClient(t, server, client)
	connection := client.ConnectLive()

	for index := range eventCount {
		server.Hub.Publish(syncevents.Event{UserID: client.UserID, SequenceNumber: index + 1})
	}

	for event := connection.ReadEvent(); event.SequenceNumber < eventCount; event = connection.ReadEvent() {
		require.Equal(t, api.LiveEventTypeChanged, event.Type)
	}
	assert.Equal(t, eventCount, slowSubscription.SequenceNumber())
}

func TestLateEventDoesNotLowerTheSequenceNumber(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.RegisterUser()
	subscription := subscribeClient(t, server, client)

	server.Hub.Publish(syncevents.Event{UserID: client.UserID, SequenceNumber: 2})
	server.Hub.Publish(syncevents.Event{UserID: client.UserID, SequenceNumber: 1})

	assert.Equal(t, int64(2), subscription.SequenceNumber())
}

func TestEventsCrossReplicasThroughRedisAgainAfterADisconnect(t *testing.T) {
	t.Parallel()
	publisher := testserver.Start(t)
	client := publisher.RegisterUser()
	proxy := testserver.StartRedisProxy(t, publisher.Config.RedisURL)
	subscription := subscribeClient(t, publisher.StartReplica(testserver.Settings{"REDIS_URL": proxy.URL}), client)

	// PostgreSQL does not hold these numbers, so reconciliation cannot deliver them.
	for _, sequenceNumber := range []int64{7, 8} {
		proxy.SetState(testserver.Forwarding)
		testserver.WaitUntil(t, "the event arrives", func() bool {
			publisher.Hub.Publish(syncevents.Event{UserID: client.UserID, SequenceNumber: sequenceNumber})
			return subscription.SequenceNumber() == sequenceNumber
		})
	}

	assert.Empty(t, subscription.Ended())
}
