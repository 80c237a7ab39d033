package syncevents

import (
	"errors"
	"sync/atomic"
)

// Causes of the end of a subscription.
var (
	ErrSessionRevoked = errors.New("the session was revoked")
	ErrHubClosed      = errors.New("the server is shutting down")
)

// Subscription follows a user's sequence number for one live connection. It holds only the latest
// number, so a slow reader uses constant memory and blocks no publisher.
type Subscription struct {
	userID         string
	sessionID      string
	sequenceNumber atomic.Int64
	changed        chan struct{}
	ended          chan error
}

// SequenceNumber returns the user's latest known sequence number.
func (s *Subscription) SequenceNumber() int64 {
	return s.sequenceNumber.Load()
}

// Changed receives a value after one or more increases of SequenceNumber.
func (s *Subscription) Changed() <-chan struct{} {
	return s.changed
}

// Ended receives ErrSessionRevoked or ErrHubClosed when the connection must close.
func (s *Subscription) Ended() <-chan error {
	return s.ended
}

// applyEvent is called with the hub's mutex held.
func (s *Subscription) applyEvent(event Event) {
	if event.RevokedSessionID == s.sessionID {
		sendUnlessFull(s.ended, ErrSessionRevoked)
	}
	if event.SequenceNumber > s.sequenceNumber.Load() {
		s.sequenceNumber.Store(event.SequenceNumber)
		sendUnlessFull(s.changed, struct{}{})
	}
}

func sendUnlessFull[T any](channel chan<- T, value T) {
	select {
	case channel <- value:
	default:
	}
}
