// Package syncevents tells live connections about note writes and revoked sessions.
//
// An event reaches local subscribers directly and other replicas through Redis pub/sub. Pub/sub
// can lose events, so each replica also reconciles its subscriptions with PostgreSQL periodically.
package syncevents

import (
	"context"
	"fmt"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"inkfold/server/internal/database"
)

const (
	reconcileInterval  = 5 * time.Second
	reconcileBatchSize = 1000
	outboxCapacity     = 4096
)

// Event announces a user's new sequence number or a revoked session. Repeating it has no effect.
type Event struct {
	UserID           string `json:"userId"`
	SequenceNumber   int64  `json:"sequenceNumber,omitzero"`
	RevokedSessionID string `json:"revokedSessionId,omitzero"`
}

// Hub holds the subscriptions of one replica.
type Hub struct {
	db           *gorm.DB
	redis        *redis.Client
	redisChannel string
	logger       *slog.Logger
	outbox       chan Event

	mutex               sync.Mutex
	subscriptionsByUser map[string][]*Subscription
	isClosed            bool
	subscribers         sync.WaitGroup
}

// NewHub returns a Hub that exchanges events with the replicas in the same Redis namespace.
func NewHub(db *gorm.DB, redisClient *redis.Client, namespace string, logger *slog.Logger) *Hub {
	return &Hub{
		db:                  db,
		redis:               redisClient,
		redisChannel:        namespace + ":sync-events",
		logger:              logger,
		outbox:              make(chan Event, outboxCapacity),
		subscriptionsByUser: map[string][]*Subscription{},
	}
}

// Run exchanges events until ctx ends. It then ends the subscriptions and waits for their release.
func (h *Hub) Run(ctx context.Context) {
	var loops sync.WaitGroup
	loops.Go(func() { h.sendEvents(ctx) })
	loops.Go(func() { h.receiveEvents(ctx) })
	loops.Go(func() { h.reconcilePeriodically(ctx) })
	loops.Wait()

	h.mutex.Lock()
	h.isClosed = true
	h.mutex.Unlock()
	for _, subscription := range h.listSubscriptions() {
		sendUnlessFull(subscription.ended, ErrHubClosed)
	}
	h.subscribers.Wait()
}

// Publish delivers event on every replica. It never waits for Redis or for a subscriber.
func (h *Hub) Publish(event Event) {
	h.deliverEvent(event)
	// If Redis is too far behind, the other replicas find the change when they reconcile.
	sendUnlessFull(h.outbox, event)
}

// Subscribe returns an up-to-date subscription, which the caller must pass to Unsubscribe.
func (h *Hub) Subscribe(ctx context.Context, userID, sessionID string) (*Subscription, error) {
	subscription := &Subscription{userID: userID, sessionID: sessionID, changed: make(chan struct{}, 1), ended: make(chan error, 1)}
	if err := h.addSubscription(subscription); err != nil {
		return nil, err
	}
	// Reading the state after registering leaves no window in which an event is missed.
	if err := h.reconcileSubscriptions(ctx, []*Subscription{subscription}); err != nil {
		h.Unsubscribe(subscription)
		return nil, err
	}
	return subscription, nil
}

// Unsubscribe releases subscription.
func (h *Hub) Unsubscribe(subscription *Subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	userID := subscription.userID
	h.subscriptionsByUser[userID] = slices.DeleteFunc(h.subscriptionsByUser[userID], func(candidate *Subscription) bool {
		return candidate == subscription
	})
	if len(h.subscriptionsByUser[userID]) == 0 {
		delete(h.subscriptionsByUser, userID)
	}
	h.subscribers.Done()
}

func (h *Hub) addSubscription(subscription *Subscription) error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isClosed {
		return ErrHubClosed
	}
	h.subscribers.Add(1)
	h.subscriptionsByUser[subscription.userID] = append(h.subscriptionsByUser[subscription.userID], subscription)
	return nil
}

func (h *Hub) listSubscriptions() []*Subscription {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	var subscriptions []*Subscription
	for _, userSubscriptions := range h.subscriptionsByUser {
		subscriptions = append(subscriptions, userSubscriptions...)
	}
	return subscriptions
}

func (h *Hub) deliverEvent(event Event) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscription := range h.subscriptionsByUser[event.UserID] {
		subscription.applyEvent(event)
	}
}

func (h *Hub) reconcilePeriodically(ctx context.Context) {
	ticks := time.Tick(reconcileInterval)
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticks:
		}
		for batch := range slices.Chunk(h.listSubscriptions(), reconcileBatchSize) {
			if err := h.reconcileSubscriptions(ctx, batch); err != nil {
				h.logger.WarnContext(ctx, "reconciling live connections failed", "error", err)
			}
		}
	}
}

// reconcileSubscriptions delivers the state that PostgreSQL holds for subscriptions.
func (h *Hub) reconcileSubscriptions(ctx context.Context, subscriptions []*Subscription) error {
	ctx, cancel := context.WithTimeout(ctx, reconcileInterval)
	defer cancel()
	sessionIDs := make([]string, len(subscriptions))
	for index, subscription := range subscriptions {
		sessionIDs[index] = subscription.sessionID
	}
	var sessions []struct {
		ID             string
		SequenceNumber int64
	}
	err := h.db.WithContext(ctx).Table("sessions").
		Select("sessions.id, users.sequence_number").
		Joins("JOIN users ON users.id = sessions.user_id").
		Where("sessions.id = ANY(?)", database.ToArray(sessionIDs)).
		Find(&sessions).Error
	if err != nil {
		return fmt.Errorf("read the state of %d sessions: %w", len(sessionIDs), err)
	}
	sequenceNumberBySession := make(map[string]int64, len(sessions))
	for _, session := range sessions {
		sequenceNumberBySession[session.ID] = session.SequenceNumber
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscription := range subscriptions {
		if sequenceNumber, ok := sequenceNumberBySession[subscription.sessionID]; ok {
			subscription.applyEvent(Event{SequenceNumber: sequenceNumber})
		} else {
			subscription.applyEvent(Event{RevokedSessionID: subscription.sessionID})
		}
	}
	return nil
}
